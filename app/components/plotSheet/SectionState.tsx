import type {Section, SectionName} from '@lopin/domain/sheet';
import {wordAbsence} from '@lopin/domain/wording/section';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/useLanguage';
import {useAppNavigation} from '../../navigation/routes';
import {space} from '../../styles/tokens';
import Button from '../../ui/Button';
import Spinner from '../../ui/Spinner';
import Text from '../../ui/Text';
import EntryRow from './parts/EntryRow';

/** Why a section lacks today's answer. */
export type Trouble = 'failed' | 'partial' | 'notStored';

type Props = {
  name: SectionName;
  section: Section;
  trouble?: Trouble;
  onRetry: (name: SectionName) => void;
};

/** What a card says in place of its data, or above it. */
const SectionState = ({name, section, trouble, onRetry}: Props) => {
  const {t} = useTranslation('sheet');
  const navigation = useAppNavigation();
  const absence = wordAbsence(name, section, useLanguage());

  if (section.status === 'locked') {
    const feature = name === 'geohazard' ? name : 'planningDetail';
    return (
      <>
        <Text variant="small" color="muted">
          {t(`proAdds.${feature}`)}
        </Text>
        <Button
          variant="secondary"
          icon="lock-outline"
          label={t('unlock')}
          onPress={() => navigation.navigate('Paywall', {feature})}
        />
      </>
    );
  }
  if (trouble === 'notStored') {
    return (
      <Text variant="small" color="muted">
        {t('notStored')}
      </Text>
    );
  }
  if (section.status === 'loading') {
    return (
      <View style={styles.waiting}>
        <Spinner />
        <Text variant="small" color="muted">
          {t('asking')}
        </Text>
      </View>
    );
  }
  return (
    <>
      {trouble && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t(trouble === 'failed' ? 'retrySource' : 'retryPart')}
          onPress={() => onRetry(name)}
        />
      )}
      {absence && <EntryRow entry={absence} />}
    </>
  );
};

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
});

export default SectionState;
