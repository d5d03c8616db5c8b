import {showsData} from '@lopin/domain/sectionState';
import {
  isProSection,
  type Section,
  type SectionData,
  type SectionName,
} from '@lopin/domain/sheet';
import {wordSource} from '@lopin/domain/wording/section';
import {SECTION_TEXT} from '@lopin/domain/wording/text/sections';
import {memo, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenLink} from '../../common/useOpenLink';
import {useLanguage} from '../../i18n/useLanguage';
import {colors, space, TOUCH_TARGET} from '../../styles/tokens';
import Badge from '../../ui/Badge';
import Card from '../../ui/Card';
import Icon, {type IconName} from '../../ui/Icon';
import Tap from '../../ui/Tap';
import Text from '../../ui/Text';
import SectionState, {type Trouble} from './SectionState';
import EnergySection from './sections/EnergySection';
import GeohazardSection from './sections/GeohazardSection';
import IdentitySection from './sections/IdentitySection';
import NoiseSection from './sections/NoiseSection';
import PlanningDetailSection from './sections/PlanningDetailSection';
import PlanningSection from './sections/PlanningSection';
import RisksSection from './sections/RisksSection';
import SalesSection from './sections/SalesSection';

type Look<Name extends SectionName> = {
  icon: IconName;
  Body: ComponentType<{data: SectionData<Name>}>;
};

const LOOKS: {[Name in SectionName]: Look<Name>} = {
  identity: {icon: 'vector-polygon', Body: IdentitySection},
  sales: {icon: 'currency-eur', Body: SalesSection},
  energy: {icon: 'lightning-bolt-outline', Body: EnergySection},
  risks: {icon: 'alert-outline', Body: RisksSection},
  noise: {icon: 'airplane', Body: NoiseSection},
  planning: {icon: 'home-city-outline', Body: PlanningSection},
  geohazard: {icon: 'terrain', Body: GeohazardSection},
  planningDetail: {icon: 'file-document-outline', Body: PlanningDetailSection},
};

type Props<Name extends SectionName> = {
  name: Name;
  section: Section<Name>;
  trouble?: Trouble;
  onRetry: (name: SectionName) => void;
};

const SectionCard = <Name extends SectionName>(props: Props<Name>) => {
  const {name, section} = props;
  const {t} = useTranslation();
  const language = useLanguage();
  const openLink = useOpenLink();
  const {icon, Body}: Look<Name> = LOOKS[name];
  const title = SECTION_TEXT[language].titles[name];
  const {link, date} = wordSource(section.source, language);

  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} color="accent" />
        <Text variant="heading" role="heading" style={styles.fill}>
          {title}
        </Text>
        {isProSection(name) && <Badge label={t('pro')} tone="accent" />}
      </View>
      <SectionState {...props} />
      {showsData(section) && section.data && <Body data={section.data} />}
      <Tap
        role="link"
        onPress={() => openLink(link.url)}
        style={[styles.row, styles.source]}>
        <View style={styles.fill}>
          <Text variant="badge" color="accentText">
            {link.label}
          </Text>
          {!!date && (
            <Text variant="caption" color="muted">
              {date}
            </Text>
          )}
        </View>
        <Icon name="open-in-new" size={16} color="accentText" />
      </Tap>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  fill: {flex: 1},
  source: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
});

export default memo(SectionCard);
