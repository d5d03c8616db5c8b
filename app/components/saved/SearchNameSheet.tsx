import {MAX_SEARCH_NAME_LENGTH} from '@lopin/domain/limits';
import {searchNameSchema} from '@lopin/domain/saved';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../ui/Banner';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import TextField from '../../ui/TextField';

type Props = {
  title: string;
  confirmLabel: string;
  /** Shown until the user types. */
  name: string;
  hint?: string;
  change: {isBusy: boolean; error: string | null; blockedReason: string | null};
  isVisible: boolean;
  /** Says whether the name was kept. */
  onConfirm: (name: string) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
};

const SearchNameSheet = ({
  confirmLabel,
  name,
  hint,
  change: {isBusy, error, blockedReason},
  onConfirm,
  children,
  ...sheet
}: Props) => {
  const {t} = useTranslation('saved', {keyPrefix: 'searches'});
  const [draft, setDraft] = useState<string>();
  const validName = searchNameSchema.safeParse(draft ?? name).data;
  const failure = blockedReason ?? error;

  const handleConfirm = async () => {
    if (
      validName &&
      !blockedReason &&
      !isBusy &&
      (await onConfirm(validName))
    ) {
      sheet.onClose();
    }
  };

  return (
    <BottomSheet {...sheet}>
      <TextField
        label={t('name')}
        error={
          validName ? undefined : t('badName', {max: MAX_SEARCH_NAME_LENGTH})
        }
        hint={hint}
        enterKeyHint="done"
        selectTextOnFocus
        value={draft ?? name}
        onChangeText={setDraft}
        onSubmitEditing={handleConfirm}
      />
      {!!failure && <Banner tone="danger" message={failure} />}
      <Button
        label={confirmLabel}
        isBusy={isBusy}
        disabled={!validName || !!blockedReason}
        onPress={handleConfirm}
      />
      {children}
    </BottomSheet>
  );
};

export default SearchNameSheet;
