import type {
  ChildProfile,
  EntitlementCache,
  Find,
  History,
  Session,
  Settings,
} from '@/services/storage/records';

/** A fault that the parent area reports. */
export type StorageProblem = 'readFailed' | 'writeFailed' | 'dataQuarantined';

/** Immutable. Every change replaces the snapshot and notifies the subscribers. */
export type DatabaseSnapshot = {
  profiles: ChildProfile[];
  /** True when `profiles` is empty because a read failed. That is not a first launch. */
  areProfilesUnreadable: boolean;
  settings: Settings;
  entitlementCache: EntitlementCache | null;
  problems: StorageProblem[];
};

/**
 * All stored data. Operations run one at a time, in call order. A write resolves once it is
 * stored; a failed one rejects, changes no data and adds to `problems`.
 */
export type Database = {
  getSnapshot(): DatabaseSnapshot;
  subscribe(listener: () => void): () => void;
  dismissProblem(problem: StorageProblem): Promise<void>;

  /** The first profile becomes the active one. */
  createProfile(profile: ChildProfile): Promise<void>;
  updateProfile(id: string, changes: Partial<Omit<ChildProfile, 'id'>>): Promise<void>;
  /** Also deletes the child's Sessions and Finds, and activates another profile if needed. */
  deleteProfile(id: string): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  saveEntitlementCache(cache: EntitlementCache): Promise<void>;

  /** Both appends reject a record whose `childId` has no profile. */
  appendSession(session: Session): Promise<void>;
  updateSession(id: string, changes: Partial<Omit<Session, 'id'>>): Promise<void>;
  appendFind(find: Find): Promise<void>;
  updateFind(id: string, changes: Partial<Omit<Find, 'id'>>): Promise<void>;
  removeFind(id: string): Promise<void>;

  /** Reads only the two newest keys of each kind. Never rejects. */
  loadRecentHistory(childId: string): Promise<History>;
  /** Reads every key. Rejects when one cannot be read. */
  loadFullHistory(childId: string): Promise<History>;

  eraseAllData(): Promise<void>;
};
