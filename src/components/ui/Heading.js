import AppText from './AppText';

/** Text that screen readers list as a heading. */
export default function Heading({ variant = 'heading', ...textProps }) {
  return <AppText role="heading" variant={variant} {...textProps} />;
}
