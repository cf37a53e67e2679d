import { z } from 'zod';

/** 2100-01-01T00:00:00Z. Bounds the loops that step through days or helper shifts. */
const MAX_INSTANT = 4_102_444_800_000;

/** Epoch milliseconds. */
export const instantSchema = z.int().min(0).max(MAX_INSTANT);
export const idSchema = z.string().min(1).max(64);
export const gameIdSchema = z.int().min(0);
export const levelSchema = z.int().min(0).max(999);
export const copyCountSchema = z.int().min(1).max(999);
