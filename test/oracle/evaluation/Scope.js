import { mapChildren, printMath, unwrapGroups } from '../../../src/algebra/notation';
import {
  countCombinations,
  countPermutations,
  createScalar,
  importScalar,
  toInteger,
  toReal,
  UNDEFINED,
} from '../arithmetic/numbers';
import { findProgressionRules } from '../arithmetic/progressions';
import { evaluateNode } from './compileExpression';
import { applyFunctionExpression, isFunctionExpression } from './functionExpressions';
import {
  createValue,
  createVariable,
  getVariables,
  hasMatrix,
  isEllipsis,
  isEquality,
  isName,
  memoizeByObject,
  parseText,
  toNode,
} from './nodes';

const COUNTING_FUNCTIONS = { C: countCombinations, P: countPermutations };
const INDEX_NAMES = ['n', 'k'];
const MAX_RECURSION_INDEX = 500;

const getFunctionName = ({ name, isInverse }) => (isInverse ? `${name}^(-1)` : name);
const getSequenceName = (name) => `${name}_`;
const createCall = (invoke, args, properties) => ({ type: 'call', invoke, args, ...properties });

function wrapFunction(calculate) {
  return (argument) => {
    const input = Number.isNaN(toInteger(argument)) ? toReal(argument) : toInteger(argument);
    return Number.isNaN(input) ? UNDEFINED : importScalar(calculate(input) ?? NaN);
  };
}

/** Reads a subscript such as n or (n + 1) as { parameter, offset }, or returns null. */
function readIndexPattern(subscript) {
  const match = /^([a-z])(?: ([+-]) (\d+))?$/.exec(printMath(unwrapGroups(subscript)));
  if (!match || !INDEX_NAMES.includes(match[1])) return null;
  return { parameter: match[1], offset: match[2] ? Number(match[2] + match[3]) : 0 };
}

/** The definitions and bindings of a problem. resolve() substitutes them into a tree. */
export default class Scope {
  constructor({ definitions = [], bindings = {} }) {
    this.namedValues = new Map();
    this.rules = new Map();
    this.activeNames = new Set();
    this.resolveAll = memoizeByObject((node) => this.resolve(node, () => true));
    this.resolveFunctions = memoizeByObject((node) => this.resolve(node, () => false));
    definitions.forEach((definition) => this.addDefinition(definition));
    Object.entries(bindings).forEach(([name, value]) => this.addBinding(parseText(name), value));
  }

  addBinding(target, value) {
    if (typeof value !== 'function') return this.define(target, toNode(value));
    if (target.subscript)
      return this.rules.set(getSequenceName(target.name), { invoke: wrapFunction(value), isSequence: true });
    const name = target.type === 'power' ? `${target.base.name}^(-1)` : getFunctionName(target);
    return this.rules.set(name, { invoke: wrapFunction(value), isOpaque: true });
  }

  addDefinition(definition) {
    const tree = parseText(definition);
    const [equation, ...laterTerms] = tree.type === 'list' ? tree.members : [tree];
    if (!isEquality(equation) || (laterTerms.length > 0 && !isEllipsis(laterTerms.at(-1)))) {
      throw new Error(`Definition "${definition}" must have the form "name = value"`);
    }
    const [target, body] = equation.operands;
    if (laterTerms.length === 0) return this.define(target, body);
    const terms = [body, ...laterTerms.slice(0, -1)].map((term) => evaluateNode(this.resolveAll(term)));
    const [getTerm] = findProgressionRules(terms);
    if (!getTerm) throw new Error(`Definition "${definition}" is neither arithmetic nor geometric`);
    return this.rules.set(getSequenceName(target.name), { invoke: (n) => getTerm(toInteger(n) - 1), isSequence: true });
  }

  define(target, body) {
    if (!isName(target) && target.type !== 'constant')
      throw new Error(`Cannot define "${printMath(target)}": not a name`);
    const argument = target.type === 'call' && target.args.length === 1 ? target.args[0] : null;
    if (argument?.type === 'symbol' && !argument.subscript && /[a-z]/.test(argument.name)) {
      return this.rules.set(getFunctionName(target), { parameter: argument.name, body });
    }
    const pattern = target.subscript && body.type !== 'value' && readIndexPattern(target.subscript);
    if (!pattern) return this.namedValues.set(printMath(target), body);
    const sequenceName = getSequenceName(target.name);
    const isRecursive = printMath(body).includes(`${sequenceName}(`) || pattern.offset !== 0;
    const rule = isRecursive ? this.createRecursiveRule(sequenceName, pattern, body) : { ...pattern, body };
    return this.rules.set(sequenceName, rule);
  }

  createRecursiveRule(sequenceName, { parameter, offset }, body) {
    const terms = new Map();
    const computeTerm = (index) => {
      const locals = { [parameter]: createValue(createScalar(index - offset)) };
      return evaluateNode(
        this.namedValues.has(sequenceName + index)
          ? this.resolveAll(this.namedValues.get(sequenceName + index))
          : this.resolve(body, () => true, locals),
      );
    };
    const invoke = (argument) => {
      const index = toInteger(argument);
      if (!(index >= 0 && index <= MAX_RECURSION_INDEX)) return UNDEFINED;
      if (!terms.has(index)) terms.set(index, computeTerm(index));
      return terms.get(index);
    };
    return { invoke, isSequence: true };
  }

  hasSequence(name) {
    return this.rules.has(getSequenceName(name));
  }

  /** Inlines every function and sequence, and each named scalar for which isBound(name) is true. */
  resolve(node, isBound, locals = {}) {
    const resolveChild = (child) => this.resolve(child, isBound, locals);
    switch (node.type) {
      case 'group':
        return resolveChild(node.body);
      case 'constant':
        return locals[node.name] ?? this.resolveName(node.name, isBound) ?? node;
      case 'symbol':
        if (node.subscript) return this.resolveTerm(node, isBound, locals);
        return locals[node.name] ?? this.resolveName(node.name, isBound) ?? node;
      case 'call':
        return this.resolveCall(node, isBound, locals);
      case 'product':
        return mapChildren(this.applyFunctionFactors(node), resolveChild);
      case 'construct':
        return node.name === 'sum' ? this.resolveSummation(node, isBound, locals) : mapChildren(node, resolveChild);
      default:
        return mapChildren(node, resolveChild);
    }
  }

  /** A named matrix is always substituted, because a free variable ranges over scalars only. */
  resolveName(name, isBound) {
    const body = this.namedValues.get(name);
    if (!body) return null;
    if (this.activeNames.has(name)) throw new Error(`The definition of ${name} is circular`);
    this.activeNames.add(name);
    const resolved = this.resolve(body, isBound);
    this.activeNames.delete(name);
    return isBound(name) || hasMatrix(resolved) ? resolved : null;
  }

  resolveTerm(node, isBound, locals) {
    const rule = this.rules.get(getSequenceName(node.name));
    const index = this.resolve(node.subscript, isBound, locals);
    const integer = getVariables(index).length === 0 ? toInteger(evaluateNode(index)) : NaN;
    const names = Number.isNaN(integer) ? [printMath(node)] : [getSequenceName(node.name) + integer, printMath(node)];
    const definedName = names.find((name) => this.namedValues.has(name));
    if (definedName) return this.resolveName(definedName, rule ? () => true : isBound) ?? createVariable(definedName);
    return rule ? this.applyRule(rule, index, isBound) : createVariable(names[0]);
  }

  resolveCall(node, isBound, locals) {
    const args = node.args.map((argument) => this.resolve(argument, isBound, locals));
    if (args.length === 2 && node.name in COUNTING_FUNCTIONS) {
      return createCall(COUNTING_FUNCTIONS[node.name], args, { isSequence: true });
    }
    const rule = this.rules.get(getFunctionName(node));
    const name = printMath(node);
    if (rule && !this.namedValues.has(name)) return this.applyRule(rule, args[0], isBound);
    return this.resolveName(name, rule ? () => true : isBound) ?? createVariable(name);
  }

  applyRule({ invoke, parameter, body, ...properties }, argument, isBound) {
    return invoke ? createCall(invoke, [argument], properties) : this.resolve(body, isBound, { [parameter]: argument });
  }

  resolveSummation(node, isBound, locals) {
    const [index, start, end, term] = node.args;
    const indexVariable = createVariable(`#${index.name}`);
    const bounds = [start, end].map((bound) => this.resolve(bound, isBound, locals));
    const resolvedTerm = this.resolve(term, isBound, { ...locals, [index.name]: indexVariable });
    return { ...node, args: [indexVariable, ...bounds, resolvedTerm] };
  }

  /** Rewrites the adjacent factors (f∘g)(x) or (f + g)(x) as calls. */
  applyFunctionFactors(product) {
    const factors = [];
    for (const factor of product.factors) {
      const previous = factors.at(-1);
      const isArgument = previous?.node.type === 'group' && factor.node.type === 'group' && !factor.operator;
      if (isArgument && isFunctionExpression(previous.node)) {
        factors[factors.length - 1] = { ...previous, node: applyFunctionExpression(previous.node, factor.node.body) };
      } else {
        factors.push(factor);
      }
    }
    return { ...product, factors };
  }
}
