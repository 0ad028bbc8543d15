/** The member counts that have a cluster icon. From 10 up they read "10+". */
export const CLUSTER_STEPS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500, 1000,
] as const;
