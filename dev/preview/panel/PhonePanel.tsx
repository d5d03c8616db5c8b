import {useState} from 'react';
import {devApi} from '../devApi';
import {
  readPhoneState,
  sendToPhone,
  writePhoneState,
  type PhoneState,
} from '../remote';
import Group from './Group';

const SWITCHES = [
  ['isOnline', 'Connected'],
  ['allowsLocation', 'Location allowed'],
] as const;

const advanceClocks = async (hours: number) => {
  const {clockLeadMs} = await devApi<{clockLeadMs: number}>(
    'POST',
    '/dev/clock',
    {advanceMs: hours * 3_600_000},
  );
  sendToPhone({type: 'clock', clockLeadMs});
};

const PhonePanel = () => {
  const [state, setState] = useState(readPhoneState);
  const change = (changes: Partial<PhoneState>) => {
    setState({...state, ...changes});
    writePhoneState({...state, ...changes});
  };
  return (
    <Group title="Phone and clock">
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={({target}) => change({[name]: target.checked})}
          />
        </label>
      ))}
      <label>
        Street imagery
        <select
          value={state.imagery}
          onChange={({target}) =>
            change({imagery: target.value as PhoneState['imagery']})
          }>
          <option>available</option>
          <option>none</option>
          <option>unknown</option>
        </select>
      </label>
      <div className="buttons">
        <button onClick={() => advanceClocks(1)}>Skip an hour</button>
        <button onClick={() => advanceClocks(24)}>Skip a day</button>
      </div>
    </Group>
  );
};

export default PhonePanel;
