import { Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

// react-native-modal replaces a duration of 0 with its default.
const INSTANT_DURATION_MS = 1;

/** The only user of react-native-modal. placement is center or bottom; onClose also handles Android back. */
export default function AppModal({ isVisible, placement, onClose, children }) {
  const { colors, durations, spacing } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? INSTANT_DURATION_MS : durations.medium;
  const isAtBottom = placement === 'bottom';
  const layoutStyle = {
    alignItems: 'center',
    justifyContent: isAtBottom ? 'flex-end' : 'center',
    margin: 0,
    paddingTop: insets.top + spacing.xl,
    paddingBottom: isAtBottom ? 0 : insets.bottom + spacing.xl,
    paddingHorizontal: isAtBottom ? 0 : spacing.xl,
  };

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      animationIn={isAtBottom ? 'slideInUp' : 'fadeIn'}
      animationOut={isAtBottom ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // The default backdrop uses TouchableWithoutFeedback, which logs a React 19 error in react-native-web.
      customBackdrop={
        <Pressable aria-hidden focusable={false} onPress={onClose} style={{ flex: 1, backgroundColor: colors.text }} />
      }
      backdropOpacity={0.5}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      style={layoutStyle}
    >
      {children}
    </Modal>
  );
}
