import {SECTION_NAMES} from '@lopin/domain/sheet';
import {plotHeading, plotName} from '@lopin/domain/wording/plotHeading';
import {SECTION_TEXT} from '@lopin/domain/wording/text/sections';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Screen from '../../common/Screen';
import {useFormat, useLanguage} from '../../i18n/useLanguage';
import type {ScreenProps} from '../../navigation/routes';
import {colors, space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import SkeletonCards from '../../ui/SkeletonCards';
import Text from '../../ui/Text';
import SheetActions from './actions/SheetActions';
import GlanceChips from './GlanceChips';
import Notes from './parts/Notes';
import PlotPicture from './PlotPicture';
import SavedNote from './SavedNote';
import SectionCard from './SectionCard';
import SheetFailure from './SheetFailure';
import {useSectionJump} from './useSectionJump';
import {useSheet} from './useSheet';

const PlotSheetScreen = ({route, navigation}: ScreenProps<'PlotSheet'>) => {
  const {cadastralRef, otherCandidates} = route.params;
  const {t} = useTranslation('sheet');
  const language = useLanguage();
  const format = useFormat();
  const {sheet, failure, storedAt, troubleWith, reload, retrySection} =
    useSheet(cadastralRef, route.params.plot);
  const {scrollRef, pageRef, anchor, jumpTo} = useSectionJump();
  // The first frame holds the identity; the map and the other cards follow.
  const isWhole = useDeferredValue(true, false);

  const notice = failure && (
    <SheetFailure
      failure={failure}
      storedAt={storedAt}
      fillsScreen={!sheet}
      onRetry={reload}
    />
  );
  if (!sheet) {
    return (
      <Screen title={plotName(cadastralRef, language)} scrolls>
        {notice ?? <SkeletonCards />}
      </Screen>
    );
  }

  const {plot, sections} = sheet;
  const {title, subtitle} = plotHeading(plot, language);
  return (
    <Screen
      title={title}
      footer={
        isWhole && (
          <SheetActions
            plot={plot}
            isCutOff={failure?.code === 'unreachable'}
          />
        )
      }>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={pageRef} collapsable={false}>
          <View style={styles.picture}>
            {isWhole && <PlotPicture outline={plot.geometry} />}
          </View>
          <View style={styles.content}>
            <View style={styles.headline}>
              <Text variant="strong" style={styles.place}>
                {subtitle}
              </Text>
              <Text variant="strong">{format.area(plot.areaM2)}</Text>
            </View>
            {notice}
            {!!otherCandidates && (
              <Banner
                tone="info"
                icon="map-marker-multiple-outline"
                message={t('otherPlots')}
                action={{
                  label: t('seeOtherPlots', {count: otherCandidates}),
                  onPress: navigation.goBack,
                }}
              />
            )}
            <GlanceChips sections={sections} onJump={jumpTo} />
            <SavedNote cadastralRef={cadastralRef} />
            {SECTION_NAMES.filter(name => isWhole || name === 'identity').map(
              name => (
                <View key={name} ref={anchor(name)} collapsable={false}>
                  <SectionCard
                    name={name}
                    section={sections[name]}
                    trouble={troubleWith(name)}
                    onRetry={retrySection}
                  />
                </View>
              ),
            )}
            {isWhole && <Notes notes={[SECTION_TEXT[language].disclaimer]} />}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  picture: {height: 176, backgroundColor: colors.fill},
  headline: {flexDirection: 'row', gap: space.md},
  place: {flex: 1},
  content: {gap: space.md, padding: space.lg, paddingTop: space.md},
});

export default PlotSheetScreen;
