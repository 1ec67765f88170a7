import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { ruleWords } from './rule-words';

export const useRuleWords = () => ruleWords(useTranslation().t, useFormat());
