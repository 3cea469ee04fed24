export const REPORT_CATEGORIES = ['spam', 'harassment', 'inappropriate', 'impersonation', 'other'];
