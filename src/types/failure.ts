export type FailureSource = 'storage' | 'screenTime';
