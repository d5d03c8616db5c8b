import {Switch} from 'react-native';
import {colors} from '../styles/tokens';
import ListRow, {type ListRowProps} from './ListRow';

type Props = Pick<ListRowProps, 'label' | 'icon' | 'detail' | 'isLast'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const SWITCH_COLORS = {
  trackColor: {false: colors.border, true: colors.accent},
  ios_backgroundColor: colors.border,
  thumbColor: colors.surface,
  activeThumbColor: colors.surface,
};

const SwitchRow = ({isOn, onChange, ...row}: Props) => (
  <ListRow
    {...row}
    trailing={
      <Switch
        {...SWITCH_COLORS}
        aria-label={row.label}
        value={isOn}
        onValueChange={onChange}
      />
    }
  />
);

export default SwitchRow;
