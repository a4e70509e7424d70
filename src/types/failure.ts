export type FailureSource = 'storage' | 'screenTime' | 'app';
