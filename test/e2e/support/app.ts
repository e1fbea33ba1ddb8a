import { randomUUID } from 'node:crypto';

import type { ConsoleMessage, Page } from '@playwright/test';

import type { PermissionName, PermissionStatus } from '@/services/types';

import type { Account } from './account';
import { API_URL, APP_URL } from './servers';

const TOKEN_KEY = 'keepsight.token';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': APP_URL };

/** A string is the whole path of an API request, without its query. A RegExp is searched for in that path. */
type ApiPath = string | RegExp;

function matchesApiPath(url: URL, path: ApiPath): boolean {
  return url.origin === API_URL && (typeof path === 'string' ? url.pathname === path : path.test(url.pathname));
}

/** Drives the app in one browser page, and collects that page's errors. */
export class AppDriver {
  private readonly consoleErrors: ConsoleMessage[] = [];
  private readonly pageErrors: Error[] = [];
  private readonly expectedFailurePaths: ApiPath[] = [];
  private isOffline = false;
  private isOfflineRouteInstalled = false;

  constructor(
    readonly page: Page,
    private readonly defaultAccount: Account,
  ) {
    page.on('console', (message) => message.type() === 'error' && this.consoleErrors.push(message));
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Loads `route`, signed in as `account`. Null loads it signed out. */
  async open(route = '/', account: Account | null = this.defaultAccount): Promise<void> {
    await this.presetStorage(TOKEN_KEY, account?.token ?? null);
    await this.page.goto(route);
  }

  /** Applies from the next `open`. Every permission starts as granted. */
  presetPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    return this.presetStorage(`keepsight.permission.${name}`, status);
  }

  /** Allows requests to `path` to fail. Any other console error fails the test. */
  expectFailedRequests(path: ApiPath): void {
    this.expectedFailurePaths.push(path);
  }

  /** Leaves requests to `path` unanswered until the returned function is called. */
  async holdRequests(path: ApiPath): Promise<() => void> {
    let release = (): void => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    this.expectFailedRequests(path);
    await this.page.route(
      (url) => matchesApiPath(url, path),
      (route) => released.then(() => route.fallback()),
    );
    return release;
  }

  /** Answers requests to `path` with an error until the returned function is called. */
  async failRequests(
    path: ApiPath,
    { status = 500, code = 'internal_error', method }: { status?: number; code?: string; method?: string } = {},
  ): Promise<() => void> {
    let isFailing = true;
    this.expectFailedRequests(path);
    await this.page.route(
      (url) => matchesApiPath(url, path),
      (route) =>
        isFailing && (!method || route.request().method() === method)
          ? route.fulfill({ status, headers: CORS_HEADERS, json: { code, message: 'injected by the test' } })
          : route.fallback(),
    );
    return () => void (isFailing = false);
  }

  /** Takes the phone off the network, or puts it back. Metro stays reachable, so the page can still reload. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    await this.installOfflineRoute();
    const reportNetworkState = (isOnline: boolean): void => {
      Object.defineProperty(navigator, 'onLine', { configurable: true, value: isOnline });
      window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    };
    await this.page.addInitScript(reportNetworkState, !isOffline);
    await this.page.evaluate(reportNetworkState, !isOffline);
  }

  listUnexpectedErrors(): string[] {
    return [
      ...this.pageErrors.map((error) => error.stack ?? error.message),
      ...this.consoleErrors
        .filter((message) => !this.isExpectedFailure(message))
        .map((message) => `${message.text()} (${message.location().url})`),
    ];
  }

  private isExpectedFailure(message: ConsoleMessage): boolean {
    if (!message.text().startsWith('Failed to load resource')) return false;
    const url = new URL(message.location().url);
    return this.expectedFailurePaths.some((path) => matchesApiPath(url, path));
  }

  private async installOfflineRoute(): Promise<void> {
    if (this.isOfflineRouteInstalled) return;
    this.isOfflineRouteInstalled = true;
    this.expectFailedRequests(/./);
    await this.page.route(`${API_URL}/**`, (route) =>
      this.isOffline ? route.abort('internetdisconnected') : route.fallback(),
    );
  }

  /** Writes to localStorage before the next page load only, so that a reload keeps what the app wrote. */
  private async presetStorage(key: string, value: string | null): Promise<void> {
    await this.page.addInitScript(
      (preset) => {
        if (location.origin !== preset.origin || sessionStorage.getItem(preset.id)) return;
        sessionStorage.setItem(preset.id, 'applied');
        if (preset.value === null) localStorage.removeItem(preset.key);
        else localStorage.setItem(preset.key, preset.value);
      },
      { id: randomUUID(), origin: APP_URL, key, value },
    );
  }
}
