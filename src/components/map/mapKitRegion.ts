import type { LatLng, Region } from 'react-native-maps';

import { getWorldPoint, type Camera, type ViewportSize } from './camera';
import {
  getWorldSize,
  projectPoint,
  TILE_SIZE,
  unprojectPoint,
  type WorldPoint,
} from './projection';

export function convertToLatLng(point: WorldPoint): LatLng {
  const { lat, lon } = unprojectPoint(point);
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): WorldPoint {
  return projectPoint({ lat: latitude, lon: longitude });
}

export function convertToRegion(camera: Camera, { width, height }: ViewportSize): Region {
  const north = unprojectPoint(getWorldPoint(camera, { x: 0, y: -height / 2 }));
  const south = unprojectPoint(getWorldPoint(camera, { x: 0, y: height / 2 }));
  return {
    ...convertToLatLng(camera),
    latitudeDelta: north.lat - south.lat,
    // MapKit raises an exception for a span beyond the world.
    longitudeDelta: 360 * Math.min(1, width / getWorldSize(camera.zoom)),
  };
}

export function convertFromRegion(region: Region, { width }: ViewportSize): Camera {
  const worldSize = (360 * width) / region.longitudeDelta;
  return { ...convertFromLatLng(region), zoom: Math.log2(worldSize / TILE_SIZE) };
}
