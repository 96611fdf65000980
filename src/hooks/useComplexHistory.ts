import {useCallback} from 'react';
import {fetchComplexHistory} from '../services/price.service';
import type {ComplexHistory, ComplexQuery} from '../types/price.types';
import {type RequestResult, useRequest} from './useRequest';

export function useComplexHistory(
  query: ComplexQuery,
): RequestResult<ComplexHistory> {
  return useRequest(useCallback(() => fetchComplexHistory(query), [query]));
}
