import { getTopic, LEVELS } from '../../content';

/** Returns the translated name of scopeId, which is a level or a topic id. */
export default function getScopeName(t, scopeId) {
  return LEVELS.includes(scopeId) ? t(`timed:wholeLevel.${scopeId}`) : t(getTopic(scopeId).nameKey);
}
