import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { SqlConnection } from '../storage/database';
import type { Billing } from './billing';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from its device. An entry point passes it to `App`. */
export interface Services {
  getNow: () => number;
  createId: () => string;
  openConnection(): Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  api: { baseUrl: string; adapter?: AxiosAdapter };
  connectivity: Connectivity;
  billing: Billing;
  notifications: Notifications;
  sharing: Sharing;
  /** Resolves to an empty string when the player refuses the system's paste prompt. */
  readClipboard(): Promise<string>;
  /** Resolves to null when the player cancels. */
  pickFile(): Promise<PickedFile | null>;
  openSystemSettings(): Promise<void>;
  playHaptic(): void;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
