import type {RiskItem, RisksData} from '@lopin/domain/risk';
import {wordRisks} from '@lopin/domain/wording/risks';
import {useLanguage} from '../../../i18n/useLanguage';
import {tones} from '../../../styles/tokens';
import Icon, {type IconName} from '../../../ui/Icon';
import Text from '../../../ui/Text';
import EntryRow from '../parts/EntryRow';
import Group from '../parts/Group';
import Notes from '../parts/Notes';

const ICONS: Record<RiskItem['code'], IconName> = {
  flood: 'home-flood',
  groundwater: 'waves-arrow-up',
  coastalFlood: 'waves',
  earthquake: 'pulse',
  groundMovement: 'landslide-outline',
  coastalErosion: 'waves-arrow-right',
  clay: 'layers-outline',
  avalanche: 'snowflake',
  wildfire: 'pine-tree-fire',
  volcano: 'volcano-outline',
  storm: 'weather-windy',
  radon: 'molecule',
  industry: 'factory',
  nuclear: 'radioactive',
  pipeline: 'pipe',
  dangerousGoods: 'tanker-truck',
  soilPollution: 'barrel-outline',
  dam: 'hydro-power',
  mining: 'pickaxe',
  other: 'alert-outline',
};

type Props = {data: RisksData};

const RisksSection = ({data}: Props) => {
  const {intro, atPlot, inMunicipality, notes} = wordRisks(data, useLanguage());
  return (
    <>
      {!!intro && <Text variant="small">{intro}</Text>}
      <Notes notes={notes} />
      {atPlot.map(({heading, entries}) => (
        <Group key={heading} heading={heading}>
          {entries.map(risk => (
            <EntryRow
              key={risk.title}
              entry={risk}
              leading={
                <Icon
                  name={ICONS[risk.code]}
                  color={tones[risk.tag.concern].color}
                />
              }
            />
          ))}
        </Group>
      ))}
      {inMunicipality && <Group {...inMunicipality} />}
    </>
  );
};

export default RisksSection;
