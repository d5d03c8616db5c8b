import type {Language} from '@lopin/domain/language';
import {reportFileName} from '@lopin/domain/report';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsPro} from '../../../auth/useIsPro';
import {useTrack} from '../../../common/useTrack';
import {useWithPro} from '../../../common/useWithPro';
import {useLanguage} from '../../../i18n/useLanguage';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppDispatch} from '../../../redux/hooks';
import type {AppThunk} from '../../../redux/store';
import {toFailure} from '../../../services/api/failure';
import type {SharedFile} from '../../../services/device/Device';
import {useDevice} from '../../../services/device/useDevice';

const fetchReport =
  (
    cadastralRef: string,
    language: Language,
    signal: AbortSignal,
  ): AppThunk<Promise<SharedFile>> =>
  async (_dispatch, _getState, {http}) => {
    const {data} = await http.post<ArrayBuffer>(
      `/reports/${cadastralRef}`,
      {language},
      {responseType: 'arraybuffer', signal},
    );
    return {
      name: reportFileName(cadastralRef),
      mimeType: 'application/pdf',
      bytes: new Uint8Array(data),
    };
  };

export const useReport = (
  cadastralRef: string,
  onFailure: (message: string) => void,
) => {
  const {t} = useTranslation(['sheet', 'common']);
  const {sharing} = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const isPro = useIsPro();
  const withPro = useWithPro();
  const track = useTrack();
  const [isBusy, setIsBusy] = useState(false);
  const request = useRef<AbortController>(undefined);

  useEffect(() => () => request.current?.abort(), []);

  const offerPro = () => navigation.navigate('Paywall', {feature: 'report'});

  const make = async () => {
    request.current = new AbortController();
    const {signal} = request.current;
    setIsBusy(true);
    try {
      const file = await dispatch(fetchReport(cadastralRef, language, signal));
      track('report_made');
      sharing.shareFile(file).catch(() => onFailure(t('shareFailed')));
    } catch (error) {
      // The refusal's body comes as bytes too, so its status is all there is to read.
      const {status} = toFailure(error);
      if (status === 403) {
        offerPro();
      } else if (status === 429) {
        onFailure(t('common:failure.rateLimited'));
      } else if (!signal.aborted) {
        onFailure(t(status ? 'report.failed' : 'common:failure.unreachable'));
      }
    } finally {
      setIsBusy(false);
    }
  };

  return {
    isLocked: !isPro,
    isBusy,
    start: () => withPro('report', make),
    cancel: () => request.current?.abort(),
  };
};
