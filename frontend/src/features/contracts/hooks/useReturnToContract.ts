import { useRouter } from 'expo-router';

export function useReturnToContract(contractId: string): () => void {
  const router = useRouter();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(`/contracts/${contractId}`);
  };
}
