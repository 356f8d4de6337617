import {useEffect, useRef, useState} from 'react';
import {showToast} from '../../components/ui/toasts.js';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {
  applyImport,
  pickCalendarFile,
  previewImport,
  undoImport,
} from '../../services/calendarImport.js';

/** Runs an import. `state.step` goes from intro through reading, preview and importing to done, and may end in undoing. */
export function useCalendarImport() {
  const session = useSession();
  const platform = usePlatform();
  const {timeZone} = useRegion();
  const [state, setState] = useState({step: 'intro'});
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Enters `step`, and returns the function that reports its progress. */
  function startProgress(step) {
    setState({step, fraction: 0});
    return fraction => setState({step, fraction});
  }

  async function chooseFile() {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    try {
      const file = await pickCalendarFile(platform);
      if (!file) {
        return;
      }
      const diff = await previewImport(session, file.text, {
        timeZone,
        defaultTitle: t('calendarFiles.untitled'),
        signal,
        onProgress: startProgress('reading'),
      });
      if (!signal.aborted) {
        setState({step: 'preview', fileName: file.name, diff});
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({step: 'intro', error});
      }
    }
  }

  function cancelReading() {
    controllerRef.current.abort();
    setState({step: 'intro'});
  }

  async function confirmImport(circleId) {
    const {diff} = state;
    const onProgress = startProgress('importing');
    const reversal = await applyImport(session, diff, {circleId, onProgress});
    setState({step: 'done', diff, reversal});
  }

  async function revertImport() {
    await undoImport(session, state.reversal, {onProgress: startProgress('undoing')});
    setState({step: 'intro'});
    showToast(t('calendarFiles.undone'));
  }

  return {state, chooseFile, cancelReading, confirmImport, revertImport};
}
