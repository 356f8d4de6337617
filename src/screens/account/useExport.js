import {useEffect, useRef, useState} from 'react';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {buildExportZip} from '../../services/exportFiles.js';
import {createExportJob} from '../../services/exportJobs.js';

const BYTES_PER_MEGABYTE = 1_000_000;
const WARNING_BYTE_COUNT = 500 * BYTES_PER_MEGABYTE;

export function formatByteCount(byteCount) {
  return byteCount < BYTES_PER_MEGABYTE
    ? t('account.kilobytes', {count: Math.ceil(byteCount / 1000)})
    : t('account.megabytes', {count: Math.round(byteCount / BYTES_PER_MEGABYTE)});
}

/** Runs one export at a time. The result has `progress` while it runs, and then `zipFile` or `error`. */
export function useExport() {
  const session = useSession();
  const platform = usePlatform();
  const {today} = useRegion();
  const {askConfirmation} = useOverlays();
  const [state, setState] = useState({});
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function confirmSize(byteCount) {
    return (
      byteCount <= WARNING_BYTE_COUNT ||
      askConfirmation({
        title: t('account.largeExportTitle', {size: formatByteCount(byteCount)}),
        message: t('account.largeExportMessage'),
        confirmLabel: t('account.exportAnyway'),
      })
    );
  }

  async function startExport() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const updateState = nextState => signal.aborted || setState(nextState);
    const onProgress = progress => updateState({progress});

    onProgress({step: 'records', fraction: 0});
    try {
      const job = await createExportJob(session);
      if (signal.aborted || !(await confirmSize(job.byteCount))) {
        updateState({});
        return;
      }
      const zipFile = await buildExportZip(session, platform, {
        job,
        date: today,
        signal,
        onProgress,
      });
      updateState({zipFile});
    } catch (error) {
      updateState({error});
    }
  }

  function cancelExport() {
    controllerRef.current.abort();
    setState({});
  }

  return {...state, startExport, cancelExport};
}
