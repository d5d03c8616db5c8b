import type {SearchRow} from '@lopin/domain/searchAnswer';
import {joined, present} from '@lopin/domain/wording/parts';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/useLanguage';
import {useAppNavigation} from '../../../navigation/routes';
import Badge from '../../../ui/Badge';
import PlotCard from '../../../ui/PlotCard';
import RatingBadge from '../../../ui/RatingBadge';

type Props = {row: SearchRow};

export const keyOfRow = (row: SearchRow) =>
  row.status === 'resolved' ? row.cadastralRef : row.certificate.id;

const ResultCard = ({row}: Props) => {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const format = useFormat();
  const {certificate} = row;

  const home =
    certificate &&
    joined(
      present(
        certificate.dwellingType && t(`dwellings.${certificate.dwellingType}`),
        certificate.livingAreaM2 && format.area(certificate.livingAreaM2),
      ).join(', '),
      t('row.rated', {date: format.shortDate(certificate.issuedAt)}),
    );
  const ratings = certificate && (
    <>
      <RatingBadge scale="energy" rating={certificate.energyClass} />
      <RatingBadge scale="ghg" rating={certificate.ghgClass} />
    </>
  );

  if (row.status === 'unresolved') {
    const filters = row.uncheckedFilters
      .map(name => t(`plotFilters.${name}`))
      .join(', ');
    return (
      <PlotCard
        testID="result"
        outline={null}
        title={row.address ?? t('row.noAddress')}
        // No distance: its point may be only that of its street.
        lines={[
          row.communeName,
          home,
          t('row.noPlot'),
          filters && t('row.unchecked', {filters}),
        ]}
        badges={
          <>
            <Badge tone="warning" label={t('row.unresolved')} />
            {ratings}
          </>
        }
      />
    );
  }

  const {cadastralRef, distanceM} = row;
  const place = joined(
    row.communeName,
    distanceM !== null && t('row.away', {distance: format.distance(distanceM)}),
  );
  return (
    <PlotCard
      testID="result"
      outline={row.geometry}
      title={row.address ?? cadastralRef}
      lines={[
        place,
        joined(row.address && cadastralRef, format.area(row.areaM2)),
        home,
      ]}
      badges={
        (certificate || row.poolCount > 0) && (
          <>
            {ratings}
            {row.poolCount > 0 && <Badge tone="info" label={t('row.pool')} />}
          </>
        )
      }
      onPress={() => navigation.navigate('PlotSheet', {cadastralRef})}
    />
  );
};

export default memo(ResultCard);
