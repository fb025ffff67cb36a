import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { IsoDate } from '../../utils/dates/isoDate';

export interface PdfViewProps {
  uri: string;
  /** `thumbnail` shows the top of page 1 at full width; `document` scrolls and zooms all pages. */
  variant: 'thumbnail' | 'document';
  accessibilityLabel: string;
  onError: () => void;
}

export interface DatePickerProps {
  label: string;
  value: IsoDate | null;
  /** The date shown first while `value` is null. */
  initialDate: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onChange: (date: IsoDate) => void;
  /** The field's box. Pressing it opens the picker. */
  children: ReactNode;
}

/** Views with native code, passed in by the entry point. Each fills its parent's width. */
export interface PlatformViews {
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function usePlatformViews(): PlatformViews {
  const views = useContext(PlatformViewsContext);
  if (!views) throw new Error('usePlatformViews requires a PlatformViewsContext provider');
  return views;
}
