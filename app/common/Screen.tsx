import type {ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../styles/tokens';
import BottomBar, {type TabName} from './BottomBar';
import ScreenHeader from './ScreenHeader';

type Props = {
  /** Without one there is no header, and the content runs under the status bar. */
  title?: string;
  /** Shows the bottom bar with this tab active, and no way back. */
  tab?: TabName;
  /** A screen that slides up closes with a cross rather than an arrow. */
  isModal?: boolean;
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** Pads and scrolls the content. Leave it off for a list or a map. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

const Screen = ({
  title,
  tab,
  isModal,
  actions,
  footer,
  scrolls,
  scrollRef,
  children,
}: Props) => {
  const insets = useSafeAreaInsets();
  const leaveIcon = isModal ? 'close' : 'back';
  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            leave={tab ? undefined : leaveIcon}
            actions={actions}
          />
        )}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {tab && <BottomBar active={tab} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  fill: {flex: 1},
  content: {flexGrow: 1, gap: space.lg, padding: space.lg},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
});

export default Screen;
