import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {colors, radius, shadows, space, TOUCH_TARGET} from '../styles/tokens';
import type {Action} from './Banner';
import Tap from './Tap';
import Text from './Text';

// Clear of the bottom bar with a footer above it, as on Search.
const BOTTOM_OFFSET = 136;

/** A passing confirmation. Errors that need an answer are shown in place instead. */
export const showToast = (message: string, action?: Action) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: {action},
    visibilityTime: action ? 6000 : 3500,
  });
};

const renderToast = ({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{action?: Action} | undefined>) =>
  isVisible && (
    <View role="status" style={styles.toast}>
      <Text variant="small" color="surface" style={styles.message}>
        {text1}
      </Text>
      {props?.action && (
        <Tap
          style={styles.action}
          onPress={() => {
            hide();
            props.action?.onPress();
          }}>
          <Text variant="strong" color="accentSoft">
            {props.action.label}
          </Text>
        </Tap>
      )}
    </View>
  );

const CONFIG = {success: renderToast};

const Toasts = () => {
  const {bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1, paddingVertical: space.md},
  action: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});

export default Toasts;
