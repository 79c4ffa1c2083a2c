import { createStore } from 'zustand/vanilla';

import { FORM_DRAFTS_KEY } from './storageNames';
import { createJsonStorage } from '../data/jsonStorage';

const FORMAT_VERSION = 1;

/**
 * The unsent forms of every membership on this device. Each change is written to the storage of
 * the draft's `membershipId`, and the methods resolve once that write has ended.
 */
export function createDraftStore(session, { crashReporter }) {
  const store = createStore(() => ({
    drafts: [],
    /** 'loading', 'loaded' or 'failed', by membership id. */
    loadStatuses: {},
    /** The error of the latest write, or null, by membership id. */
    writeErrors: {},
  }));
  const queuedWrites = new Map();
  let lastWrite = Promise.resolve();

  const getStorage = (membershipId) =>
    createJsonStorage(session.getMembershipStorage(membershipId));
  const getLoadStatus = (membershipId) => store.getState().loadStatuses[membershipId];
  const listDrafts = () => store.getState().drafts;
  const findDraft = (draftId) => listDrafts().find(({ id }) => id === draftId);

  function setLoadStatus(membershipId, loadStatus, loadedDrafts = []) {
    store.setState(({ drafts, loadStatuses }) => ({
      drafts: [...drafts, ...loadedDrafts],
      loadStatuses: { ...loadStatuses, [membershipId]: loadStatus },
    }));
  }

  function setWriteError(membershipId, error) {
    store.setState(({ writeErrors }) => ({
      writeErrors: { ...writeErrors, [membershipId]: error },
    }));
  }

  async function readDrafts(membershipId) {
    const stored = await getStorage(membershipId).readValue(FORM_DRAFTS_KEY);
    if (stored && stored.version !== FORMAT_VERSION) {
      throw new Error(`Unsupported drafts format: version=${stored.version}`);
    }
    return stored?.drafts ?? [];
  }

  async function loadDrafts(membershipId) {
    setLoadStatus(membershipId, 'loading');
    let drafts;
    try {
      drafts = await readDrafts(membershipId);
    } catch (error) {
      crashReporter.recordError(error);
    }
    // The membership may have ended during the read.
    if (getLoadStatus(membershipId) !== 'loading') return;
    setLoadStatus(membershipId, drafts ? 'loaded' : 'failed', drafts);
  }

  async function writeDrafts(membershipId) {
    queuedWrites.delete(membershipId);
    // Writing before a successful read would replace the stored drafts.
    if (getLoadStatus(membershipId) !== 'loaded') return;
    const drafts = listDrafts().filter((draft) => draft.membershipId === membershipId);
    try {
      await getStorage(membershipId).writeValue(FORM_DRAFTS_KEY, {
        version: FORMAT_VERSION,
        drafts,
      });
      setWriteError(membershipId, null);
    } catch (error) {
      setWriteError(membershipId, error);
    }
  }

  /** Changes made during a write share the next one, so fast typing builds no backlog. */
  function commitDrafts(membershipId, drafts) {
    if (!queuedWrites.has(membershipId)) {
      lastWrite = lastWrite.then(() => writeDrafts(membershipId));
      queuedWrites.set(membershipId, lastWrite);
    }
    store.setState({ drafts });
    return queuedWrites.get(membershipId);
  }

  function syncMemberships() {
    const membershipIds = session.listMemberships().map(({ id }) => id);
    store.setState(({ drafts, loadStatuses }) => ({
      drafts: drafts.filter(({ membershipId }) => membershipIds.includes(membershipId)),
      loadStatuses: Object.fromEntries(membershipIds.map((id) => [id, loadStatuses[id]])),
    }));
    for (const id of membershipIds) {
      if (!['loading', 'loaded'].includes(getLoadStatus(id))) loadDrafts(id);
    }
  }

  session.store.subscribe(syncMemberships);
  syncMemberships();

  return {
    store,
    loadDrafts,
    listDrafts,
    findDraft,
    waitForWrites: () => lastWrite,
    hasWriteError: () => Object.values(store.getState().writeErrors).some(Boolean),
    addDraft: (draft) => commitDrafts(draft.membershipId, [...listDrafts(), draft]),
    /** Does nothing when the draft has been removed. */
    updateDraft: ({ id, membershipId }, changes) =>
      commitDrafts(
        membershipId,
        listDrafts().map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
      ),
    removeDraft: ({ id, membershipId }) =>
      commitDrafts(
        membershipId,
        listDrafts().filter((draft) => draft.id !== id),
      ),
  };
}
