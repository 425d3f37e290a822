export const getTotalCount = ({ free, busy, waiting }) => free + busy + waiting;
