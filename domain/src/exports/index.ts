export const exportFileName = (day: string) => `pilotlight-export-${day}.zip`;
