import type { MediaServices } from '@/core/attachments/mediaServices';
import type { CalendarSource } from '@/core/calendar/calendarSource';
import type { CaptureInbox } from '@/core/capture/captureInbox';
import type { Database } from '@/core/database/database';
import type { Device } from '@/core/device/device';
import type { SecretStore } from '@/core/device/secretStore';
import type { RecoveryStorage } from '@/core/drafts/draftRecovery';
import type { EmbedderLoader } from '@/core/embeddings/embedder';
import type { FoodSources } from '@/core/foods/foodSource';
import type { GuidedModel } from '@/core/guided/guidedModel';
import type { Authenticator } from '@/core/lock/authenticator';
import type { Network } from '@/core/network/network';
import type { PageFetcher } from '@/core/recipes/import/pageFetcher';
import type { HardwareKeyboard } from '@/core/shortcuts/shortcuts';
import type { SyncPlatform } from '@/core/sync/syncTarget';
import type { Clock } from '@/core/time/clock';
import type { HomeWidgets } from '@/core/widgets/homeWidgets';

/** Everything that the app needs from outside itself. An entry point supplies it. */
export type Services = MediaServices & {
  authenticator: Authenticator;
  captureInbox: CaptureInbox;
  clock: Clock;
  database: Database;
  device: Device;
  /** Returns a UUID. Later ids sort after earlier ones. */
  generateId: () => string;
  loadEmbedder: EmbedderLoader;
  recoveryStorage: RecoveryStorage;
  secrets: SecretStore;
  syncPlatform: SyncPlatform;
  guidedModel: GuidedModel;
  hardwareKeyboard: HardwareKeyboard;
  /** `null` on the desktop. */
  homeWidgets: HomeWidgets | null;
  network: Network;
  foodSources: FoodSources;
  pageFetcher: PageFetcher;
  calendarSource: CalendarSource;
};
