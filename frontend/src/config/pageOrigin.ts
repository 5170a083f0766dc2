/** The address of the page that runs the app. A phone has none. */
export const pageOrigin: string | null = null;
