import {createContext, useContext} from 'react';
import type {Device} from './Device';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs <Providers> above it.');
  }
  return device;
};
