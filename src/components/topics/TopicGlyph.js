import { InlineMath } from '../math';
import { IconCircle } from '../ui';

const LONG_GLYPH_PATTERN = /[ (]/;

/** The topic's formula in a circle of its level's tone. It draws after the first frame, which keeps MathJax off the launch path. */
export default function TopicGlyph({ topic, size = 48 }) {
  const fontSize = size * (LONG_GLYPH_PATTERN.test(topic.glyph) ? 0.29 : 0.38);
  return (
    <IconCircle tone={topic.level} size={size}>
      <InlineMath
        math={topic.glyph}
        size={fontSize}
        color={topic.level}
        maxWidth={size * 0.86}
        allowFontScaling={false}
        isDeferred
      />
    </IconCircle>
  );
}
