/** Loaded by the built page only, so that the development server is never cached. */
window.addEventListener('load', () => void navigator.serviceWorker.register('/service.worker.js'));

export {};
