import { memo, useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { getKeypadPages } from '../../editor';
import useHaptics from '../../hooks/useHaptics';
import CheckButton from './CheckButton';
import Key from './Key';

const ROW_HEIGHT = 52;

/** Any other key of the second page returns to the first, where the digits are. */
const SECOND_PAGE_RETAINING_KEY_IDS = ['left', 'right', 'backspace'];

const Panel = styled.View`
  padding: ${({ theme }) => theme.spacing.xs}px;
  padding-bottom: ${({ theme, $bottomInset }) => Math.max(theme.spacing.xs, $bottomInset)}px;
  background-color: ${({ theme }) => theme.colors.keypad};
`;

const KeyRow = styled.View`
  flex-direction: row;
  height: ${({ theme, $isCompact }) => ($isCompact ? theme.sizes.touchTarget : ROW_HEIGHT)}px;
`;

/** The math keypad of item, with Check below it or, when isCompact, in its grid. It covers the bottom safe area. */
function Keypad({ editor, item, onCheck, isCompact = false }) {
  const playHaptic = useHaptics();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const rows = getKeypadPages(item, { isCompact })[pageIndex];

  const handlePress = useCallback(
    (keyId) => {
      playHaptic('key');
      if (keyId === 'more') setPageIndex(1);
      else if (keyId !== 'back') editor.pressKey(keyId);
      if (pageIndex === 1 && !SECOND_PAGE_RETAINING_KEY_IDS.includes(keyId)) setPageIndex(0);
    },
    [editor, playHaptic, pageIndex],
  );

  const handleClear = useCallback(() => {
    playHaptic('key');
    editor.clear();
  }, [editor, playHaptic]);

  function renderKey(keyId) {
    if (keyId === 'check') return <CheckButton key={keyId} editor={editor} onCheck={onCheck} isCompact />;
    const onClear = keyId === 'backspace' ? handleClear : undefined;
    return <Key key={keyId} keyId={keyId} onPress={handlePress} onClear={onClear} />;
  }

  return (
    <Panel $bottomInset={insets.bottom}>
      {rows.map((keyIds, rowIndex) => (
        <KeyRow key={rowIndex} $isCompact={isCompact}>
          {keyIds.map(renderKey)}
        </KeyRow>
      ))}
      {!isCompact && <CheckButton editor={editor} onCheck={onCheck} />}
    </Panel>
  );
}

export default memo(Keypad);
