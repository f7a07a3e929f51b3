import type { ReactElement } from 'react';
import type { CalendarDate } from '../domain/dates';
import type { Unsubscribe } from './backend';

/** The subset of AsyncStorage that the app uses. `setMany` and `removeMany` are atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export const PHOTO_MAX_SIDE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

/** An upright JPEG within PHOTO_MAX_SIDE_PX, in a temporary file. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  /** `excessCount` is the number of selected pictures beyond `maxCount`. They are not converted. */
  | { outcome: 'picked'; photos: PickedPhoto[]; unreadableCount: number; excessCount: number }
  | { outcome: 'cancelled' }
  | { outcome: 'permission_denied' }
  | { outcome: 'unavailable' };

export interface Camera {
  /** Does not prompt. False while the worker has not been asked yet. */
  isPermissionDenied(): Promise<boolean>;
  /** Prompts for the permission when needed. */
  takePhoto(): Promise<PhotoPickResult>;
  pickFromGallery(maxCount: number): Promise<PhotoPickResult>;
}

/** Durable JPEG files, addressed by account and photo id because absolute paths change on iOS. */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` into durable storage. */
  savePhoto(uid: string, photoId: string, sourceUri: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getPhotoUri(uid: string, photoId: string): Promise<string | null>;
  listPhotoIds(uid: string): Promise<string[]>;
  /** Succeeds when the file does not exist. */
  deletePhoto(uid: string, photoId: string): Promise<void>;
}

export interface Haptics {
  playSuccess(): void;
  playError(): void;
}

export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `icon` does: the native map rasterises an icon once per key. */
  key: string;
  /** Drawn centred on the coordinates. */
  icon: ReactElement;
  zIndex?: number;
  onPress?: () => void;
}

/** The map fills its parent and animates to `center` when it changes. */
export interface MapViewProps {
  center: Coordinates;
  markers: MapMarker[];
  colorScheme: 'light' | 'dark';
  /** False for a map inside a scroll view. */
  isInteractive: boolean;
  /** Edges that other views cover, in points. */
  padding?: { top: number; bottom: number };
}

/** The picker is open while it is mounted, and calls exactly one of its callbacks. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  onSelect(date: CalendarDate): void;
  onCancel(): void;
}
