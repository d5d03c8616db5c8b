import type {Plot} from '@lopin/domain/plot';
import {wordIdentity} from '@lopin/domain/wording/identity';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../i18n/useLanguage';
import {useDevice} from '../../../services/device/useDevice';
import {colors, radius, space, TIGHT_TEXT_SCALE} from '../../../styles/tokens';
import IconButton from '../../../ui/IconButton';
import Text from '../../../ui/Text';
import {showToast} from '../../../ui/Toasts';
import FactRows from '../parts/FactRows';
import Notes from '../parts/Notes';

type Props = {data: Plot};

const IdentitySection = ({data}: Props) => {
  const {t} = useTranslation('sheet');
  const {sharing} = useDevice();
  const {reference, facts, notes} = wordIdentity(data, useLanguage());

  const handleCopy = () =>
    sharing.copyText(reference.value).then(
      () => showToast(t('referenceCopied')),
      () => showToast(t('copyFailed')),
    );

  return (
    <>
      <View style={styles.reference}>
        <View style={styles.texts}>
          <Text variant="caption" color="muted">
            {reference.label}
          </Text>
          <Text
            variant="heading"
            selectable
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {reference.value}
          </Text>
        </View>
        <IconButton
          icon="content-copy"
          color="accentText"
          label={t('copyReference')}
          onPress={handleCopy}
        />
      </View>
      <FactRows facts={facts} />
      <Notes notes={notes} />
    </>
  );
};

const styles = StyleSheet.create({
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  texts: {flex: 1},
});

export default IdentitySection;
