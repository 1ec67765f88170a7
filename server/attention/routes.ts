import type { Routes } from '../http/router';
import { dismissAttention, restoreAttention } from './dismiss';
import { countAttention, listAttention } from './list-attention';
import { placeRepeat } from './place-repeat';

export const attentionRoutes = {
  listAttention,
  countAttention,
  dismissAttention,
  restoreAttention,
  placeRepeat,
} satisfies Routes;
