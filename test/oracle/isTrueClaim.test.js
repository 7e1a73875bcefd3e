import { isTrueClaim } from '.';

const toLines = (claim) => [[claim].flat()];

test.each(
  [
    '(a + b)^2 = a^2 + 2ab + b^2',
    'x > 0 => sqrt(x^2) = x',
    'sqrt(x^2) = |x|',
    'cbrt(-8) = -2',
    '(-8)^(2/3) = 4',
    'ln(xy) = ln(x) + ln(y)',
    '|x + y| <= |x| + |y|',
    'x^2 + y^2 >= 2xy',
    'x^2 = 2 <=> x = ±sqrt(2)',
    '|x| = x <=> [0, inf)',
    'x^2 - 2sqrt(2)x + 2 <= 0 <=> x = sqrt(2)',
    'log(x) = 6 <=> x = 1000000',
    'x + 1 = 2sqrt(x) <=> x = 1',
    'e^x > 0',
    '2^x + 3 = 3 <=> x ∈ ∅',
    'ln(x) < 0 <=> 0 < x < 1',
    '(1, 5) ∩ [2, 7] = [2, 5)',
    '3 ∈ [3, 4)',
    'x ≠ 1 <=> x ∈ R - {1}',
    '(n + 1)! = (n + 1)n!',
    '(-1)^(2n) = 1',
    'sum(k, 1, n, k) = n(n + 1)/2',
    'C(n, k) = n!/(k!(n - k)!)',
    'i^(4n) = 1',
    '7 * 6 * ... * 1 = 7!',
    '95 + 88 + 81 + ... + 4 = 693',
    '45 - 30 + 20 - ... = 27',
    '0.999... = 1',
    'sqrt(-4)sqrt(-9) = -6',
    'z overline(z) = |z|^2',
    '60° + 120° = 180°',
    'b > 0 => log_b(x) = ln(x)/ln(b)',
    'xy = 0 <=> x = 0 or y = 0',
    'system(x^2 + y^2 = 25, 3x + 4y = 25) <=> (x, y) = (3, 4)',
    'system(x + y = 1, 2x + 2y = 2) <=> y = 1 - x',
    'system(y = x^2, y = x + 2) <=> {(-1, 1), (2, 4)}',
    'det([[a, b], [c, d]]) = ad - bc',
    'a < b => -a > -b',
    'x^(1/3) = 3 <=> x = 27',
    'log_x(8) = 3 <=> x = 2',
    '160(1/2)^(t/6) = 5 <=> t = 30',
    ['f(x) = x^2', 'g(x) = x + 1', '(f - g)(3) = 5'],
    ['a_n = 23, 17, 11, ...', 'a_n = 29 - 6n'],
    ['a_1 = 1', 'a_(n + 1) = 2a_n', 'a_n = 2^(n - 1)'],
  ].map(toLines),
)('accepts %j', (lines) => {
  expect(isTrueClaim(lines)).toBe(true);
});

test.each(
  [
    '(a + b)^2 = a^2 + b^2',
    'sqrt(x^2) = x',
    '3^20 = 3^20 + 1',
    '10^(-20) = 10^(-21)',
    '|x + 40| = x + 40',
    'x^2 > 0',
    'x^2 >= x',
    'ln(x + y) = ln(x) + ln(y)',
    '|x + y| = |x| + |y|',
    'x^2 + y^2 > 2xy',
    'x^2 = 4 => x = 2',
    'x^2 = 4 => log_2(x) = 1',
    'x^2 < 2 <=> -sqrt(2) <= x < sqrt(2)',
    'ln(x^2) = 0 <=> 2ln(x) = 0',
    '1/0 = 1/0',
    '1 + 2 + 4 + ... = -1',
    'sqrt(-4) = -2',
    '(2n)! = 2n!',
    '(-1)^n = -1',
    '(1, 5) = [1, 5]',
    'overline(z) = z',
    'xy = 0 => x = 0',
    'a < b => ac < bc',
    'x > 0 => x > 0.001',
    'x^2 + y^2 = 0 => x = 1',
    'x = y => x/y = 2',
    '1 + 2 + 3 + ... + 9.5 = 45',
    '(4 ± 6)/2 = 3 ± 2',
    ['A = [[1, 2], [3, 4]]', 'B = [[0, 1], [1, 0]]', 'AB = BA'],
    ['f(x) = x^2', 'f(a + b) = f(a) + f(b)'],
  ].map(toLines),
)('rejects %j', (lines) => {
  expect(isTrueClaim(lines)).toBe(false);
});

test('rejects an identity whose difference of sides has a simple root at 0', () => {
  expect(isTrueClaim(['x^4y = xy^4'])).toBe(false);
});
