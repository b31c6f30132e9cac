/** `unknown` means that the query failed. It never counts as an uninstall. */
export type InstallStatus =
  | { status: 'installed'; versionCode: number; installerPackageName?: string }
  | { status: 'missing' }
  | { status: 'unknown' };

/** Queries and launches one package at a time. Neither method rejects. */
export interface InstalledCheck {
  check(packageId: string): Promise<InstallStatus>;
  /** Resolves to false when the package has no launcher activity or Android refuses to start it. */
  launch(packageId: string): Promise<boolean>;
}
