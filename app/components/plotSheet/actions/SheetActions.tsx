import {plotLink, registryMapUrl} from '@lopin/domain/links';
import type {Plot} from '@lopin/domain/plot';
import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenLink} from '../../../common/useOpenLink';
import {useDevice} from '../../../services/device/useDevice';
import {space} from '../../../styles/tokens';
import Banner from '../../../ui/Banner';
import Button from '../../../ui/Button';
import IconButton from '../../../ui/IconButton';
import Text from '../../../ui/Text';
import {useSavedPlot} from '../../saved/useSavedPlot';
import ActionButton from './ActionButton';
import {findStreetView} from './findStreetView';
import {useReport} from './useReport';

type Props = {plot: Plot; isCutOff: boolean};

const SheetActions = ({plot, isCutOff}: Props) => {
  const {cadastralRef} = plot;
  const {t} = useTranslation(['sheet', 'common']);
  const {sharing, streetImagery} = useDevice();
  const openLink = useOpenLink();
  const [notice, setNotice] = useState<ComponentProps<typeof Banner>>();
  const [isLooking, setIsLooking] = useState(false);
  const showFailure = (message: string) => setNotice({message, tone: 'danger'});
  const saved = useSavedPlot(cadastralRef);
  const report = useReport(cadastralRef, showFailure);

  const handleStreetView = async () => {
    setIsLooking(true);
    const view = await findStreetView(plot, streetImagery);
    setIsLooking(false);
    if (view.url !== null) {
      return openLink(view.url);
    }
    const {otherViewerUrl} = view;
    setNotice({
      message: t('noImagery'),
      icon: 'image-off-outline',
      action: otherViewerUrl
        ? {label: t('tryGoogle'), onPress: () => openLink(otherViewerUrl)}
        : undefined,
    });
  };

  const handleReport = () => {
    setNotice(undefined);
    report.start();
  };

  const handleShare = () =>
    sharing
      .shareText(
        [
          plot.addresses?.[0]?.label ?? plot.communeName,
          t('shared.reference', {reference: cadastralRef}),
          t('shared.map', {url: registryMapUrl(plot)}),
          t('shared.app', {url: plotLink(cadastralRef)}),
        ].join('\n'),
      )
      .catch(() => showFailure(t('shareFailed')));

  return (
    <>
      {notice && (
        <View style={styles.row}>
          <View style={styles.fill}>
            <Banner {...notice} />
          </View>
          <IconButton
            icon="close"
            label={t('common:close')}
            onPress={() => setNotice(undefined)}
          />
        </View>
      )}
      {!!saved.error && <Banner tone="danger" message={saved.error} />}
      {report.isBusy && (
        <View style={styles.row}>
          <Text variant="label" role="status" style={styles.fill}>
            {t('report.progress')}
          </Text>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={report.cancel}
          />
        </View>
      )}
      {isCutOff && (
        <Text variant="caption" color="muted" style={styles.reason}>
          {t('needsConnection')}
        </Text>
      )}
      <View style={[styles.row, styles.buttons]}>
        <ActionButton
          icon="google-street-view"
          label={t('actions.streetView')}
          isBusy={isLooking}
          onPress={handleStreetView}
        />
        <ActionButton
          icon={saved.isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(saved.isSaved ? 'actions.saved' : 'actions.save')}
          isActive={saved.isSaved}
          isBusy={saved.isBusy}
          disabled={isCutOff}
          onPress={saved.toggle}
        />
        <ActionButton
          icon="file-download-outline"
          label={t('actions.pdf')}
          isLocked={report.isLocked}
          isBusy={report.isBusy}
          disabled={isCutOff}
          onPress={handleReport}
        />
        <ActionButton
          icon="share-variant-outline"
          label={t('actions.share')}
          onPress={handleShare}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  buttons: {marginHorizontal: -space.md, marginVertical: -space.xs},
  reason: {textAlign: 'center'},
});

export default SheetActions;
