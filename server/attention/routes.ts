import type { Routes } from '../http/router';
import { dismissAttention, restoreAttention } from './dismiss';
import { applyHandedRecord } from './handed-records';
import { countAttention, listAttention } from './list-attention';
import { placeRepeat } from './place-repeat';

export const attentionRoutes = {
  listAttention,
  countAttention,
  dismissAttention,
  restoreAttention,
  placeRepeat,
  applyHandedRecord,
} satisfies Routes;
