import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, space} from '../styles/tokens';
import IconButton from './IconButton';
import Text from './Text';

// The modal's animations read a duration of 0 as "not set".
const AT_ONCE_MS = 1;

type Props = {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Once it has slid away. iOS presents nothing else, such as a share sheet, before. */
  onHidden?: () => void;
  children: ReactNode;
};

const BottomSheet = ({
  title,
  isVisible,
  onClose,
  onHidden,
  children,
}: Props) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      backdropColor={colors.backdrop}
      backdropOpacity={0.4}
      animationInTiming={isStill ? AT_ONCE_MS : 220}
      animationOutTiming={isStill ? AT_ONCE_MS : 180}
      backdropTransitionOutTiming={AT_ONCE_MS}
      statusBarTranslucent
      aria-label={title}
      style={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={styles.dock}>
        <View style={[styles.sheet, {marginTop: insets.top + space.xl}]}>
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + space.lg},
            ]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0},
  dock: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: {flex: 1},
  content: {gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs},
});

export default BottomSheet;
