// The browser preview opens the store as a popup and has no handler for perennial:// links.
document.querySelector('#return-to-app').addEventListener('click', (event) => {
    if (window.opener) {
        event.preventDefault();
        window.close();
    }
});
