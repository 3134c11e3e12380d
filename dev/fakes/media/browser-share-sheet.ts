import { palettes } from '@/theme/colors';
import { fontFamilies } from '@/theme/metrics';

const { card, control, foreground, muted } = palettes.dark;

const SHEET_MARKUP = `
    <form method="dialog" style="display: grid; gap: 16px; font: 17px/24px ${fontFamilies.inter}">
        <div style="display: flex; gap: 14px; align-items: center">
            <img alt="" style="width: 64px; height: 64px; border-radius: 10px; object-fit: cover">
            <div>
                <div style="font-family: ${fontFamilies['inter-semibold']}">Ready to share</div>
                <div style="color: ${muted}; font-size: 13px; line-height: 18px">
                    A phone shows its own share sheet here.
                </div>
            </div>
        </div>
        <button style="height: 50px; border: 0; border-radius: 16px; outline: 0; font: inherit;
            color: inherit; background: ${control}">Done</button>
    </form>`;

/** Shows a stand-in for the system share sheet, and resolves when it closes. */
export function presentBrowserShareSheet(imageUri: string): Promise<void> {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Share sheet';
    dialog.innerHTML = SHEET_MARKUP;
    dialog.style.cssText = `box-sizing: border-box; width: min(374px, 100% - 16px); max-width: none;
        margin: auto auto 24px; padding: 16px; border: 0; border-radius: 24px;
        color: ${foreground}; background: ${card}`;
    dialog.querySelector('img')?.setAttribute('src', imageUri);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
        dialog.addEventListener('close', () => resolve(dialog.remove()));
    });
}
