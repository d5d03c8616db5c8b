import {useTranslation} from 'react-i18next';
import {useSignInGate} from '../../auth/useSignInGate';
import {useTrack} from '../../common/useTrack';
import {useAppSelector} from '../../redux/hooks';
import {savedApi} from '../../services/api/savedApi';
import {showToast} from '../../ui/Toasts';
import {useSavedChange} from './useSavedChange';

export const useSavedPlot = (plotRef: string) => {
  const {t} = useTranslation('saved');
  const {requireSignIn} = useSignInGate();
  const track = useTrack();
  const {attempt, offerUndo, ...status} = useSavedChange();
  const [savePlot] = savedApi.useSavePlotMutation();
  const [editNote] = savedApi.useEditNoteMutation();
  const [deletePlot] = savedApi.useDeletePlotMutation();
  const saved = useAppSelector(state =>
    state.saved.plots.find(plot => plot.plotRef === plotRef),
  );

  const toggle = async () => {
    if (saved) {
      if (await attempt(deletePlot(saved.id))) {
        offerUndo(t('plots.deleted'), () => savePlot(saved));
      }
    } else if (
      (await requireSignIn('save')) &&
      (await attempt(savePlot({plotRef})))
    ) {
      showToast(t('plots.saved'));
      track('plot_saved');
    }
  };

  return {
    ...status,
    isSaved: !!saved,
    note: saved?.note ?? '',
    toggle,
    // Saving again keeps the typed note even if another phone has deleted the plot.
    saveNote: (note: string) =>
      attempt(
        saved && !note.trim()
          ? editNote({id: saved.id, note})
          : savePlot({plotRef, note}),
      ),
  };
};
