import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** The container that the iOS app shares with its widget, share extension and App Intent. */
export interface Spec extends TurboModule {
  /** Also reloads the widget and Siri's list names. */
  writeWidgetSnapshot(json: string): Promise<void>;
  /** Returns each entry of `queueName` as JSON, in no particular order. */
  readQueue(queueName: string): Promise<string[]>;
  deleteQueueEntry(queueName: string, entryId: string): Promise<void>;
  /** Starts `onQueueChanged`, which reports the name of a queue that this process appended to. */
  observeQueues(): void;
  readonly onQueueChanged: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppGroupIOS');
