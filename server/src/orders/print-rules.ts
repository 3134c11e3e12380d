import { ApiError } from '../http/api-error.js';
import type { Orientation, Pieces } from './order-schemas.js';
import { PRINT_SPECS } from './print-specs.js';

interface Size {
    w: number;
    h: number;
}

export function getPrintSpec(pieces: Pieces, orientation: Orientation) {
    const orientSize = ({ w, h }: Size) => (orientation === 'portrait' ? { w, h } : { w: h, h: w });
    const { inches, minPx } = PRINT_SPECS[pieces];
    return { inches: orientSize(inches), minPx: orientSize(minPx) };
}

export function assertPrintable({ w, h }: Size, pieces: Pieces, orientation: Orientation): void {
    const { inches, minPx } = getPrintSpec(pieces, orientation);
    const summary = `The photo is ${w}x${h} px, but ${pieces} pieces in ${orientation} require`;
    if (w < minPx.w || h < minPx.h) {
        throw new ApiError('resolution_too_low', `${summary} at least ${minPx.w}x${minPx.h} px`);
    }
    const widthError = Math.abs(w - (h * inches.w) / inches.h);
    const heightError = Math.abs(h - (w * inches.h) / inches.w);
    if (Math.min(widthError, heightError) > 1) {
        throw new ApiError('aspect_ratio_mismatch', `${summary} the ratio ${inches.w}:${inches.h}`);
    }
}
