import { PhoneDatePicker } from './PhoneDatePicker';
import { PhonePdfView } from './PhonePdfView';
import type { PlatformViews } from './PlatformViews';

export const phoneViews: PlatformViews = { PdfView: PhonePdfView, DatePicker: PhoneDatePicker };
