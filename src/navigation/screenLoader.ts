import type {ComponentType} from 'react';
import {routes} from './routes';
import type {RouteName, ScreenProps} from './types';

export type ScreenComponent = ComponentType<ScreenProps<RouteName>>;

const loadedScreens = new Map<RouteName, ScreenComponent>();

export function getLoadedScreen(name: RouteName): ScreenComponent | undefined {
  return loadedScreens.get(name);
}

export async function loadScreen(name: RouteName): Promise<ScreenComponent> {
  const screen = (await routes[name].loadScreen()).default as ScreenComponent;
  loadedScreens.set(name, screen);
  return screen;
}
