import {
  SECTION_NAMES,
  type Section,
  type SectionName,
  type Sheet,
} from '@lopin/domain/sheet';
import type {AppThunk} from '../../redux/store';
import {sheetCacheOf} from '../storage/sheetCache';

export type SheetLoader = {
  /** Resolves once every section has settled. Rejects if the sheet itself does not come. */
  load: () => Promise<void>;
  loadSection: (name: SectionName) => Promise<void>;
};

/** Fetches a sheet, then each slow section on its own, and stores what arrives. */
export const createSheetLoader =
  (
    cadastralRef: string,
    signal: AbortSignal,
    onChange?: (sheet: Sheet) => void,
  ): AppThunk<SheetLoader> =>
  (_dispatch, _getState, {device, http}) => {
    const path = `/plots/${cadastralRef}/sheet`;
    let sheet: Sheet | undefined;

    const publish = (next: Sheet) => {
      if (!signal.aborted) {
        sheet = next;
        onChange?.(next);
        // A full disk costs the offline copy, never the sheet on screen.
        sheetCacheOf(device.storage)
          .store(next, device.clock.now())
          .catch(console.warn);
      }
    };

    const replace = (name: SectionName, section: Section) => {
      if (sheet) {
        const sections = {...sheet.sections, [name]: section};
        publish({plot: sections.identity.data ?? sheet.plot, sections});
      }
    };

    const loadSection = async (name: SectionName) => {
      if (!sheet) {
        return;
      }
      const {status, source} = sheet.sections[name];
      if (status !== 'loading') {
        replace(name, {status: 'loading', source, data: null});
      }
      try {
        const {data} = await http.get<Section>(`${path}/${name}`, {signal});
        replace(name, data);
      } catch {
        replace(name, {status: 'unavailable', source, data: null});
      }
    };

    return {
      loadSection,
      load: async () => {
        const {data} = await http.get<Sheet>(path, {signal});
        publish(data);
        const isLate = (name: SectionName) =>
          name === 'identity'
            ? data.plot.addresses === null
            : data.sections[name].status === 'loading';
        await Promise.all(SECTION_NAMES.filter(isLate).map(loadSection));
      },
    };
  };
