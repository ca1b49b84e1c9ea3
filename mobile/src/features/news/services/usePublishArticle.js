import { useQueryClient } from "@tanstack/react-query";
import { FED_BY_FOLLOWS } from "@features/follows";
import { newsKeys } from "./newsKeys";
import { sendArticle } from "./newsRequests";

export function usePublishArticle() {
  const queryClient = useQueryClient();
  return async (input, sendKey) => {
    const article = await sendArticle(input, sendKey);
    queryClient.setQueryData(newsKeys.article(article.id), article);
    queryClient.invalidateQueries({ queryKey: newsKeys.lists });
    queryClient.invalidateQueries({ queryKey: FED_BY_FOLLOWS });
    return article;
  };
}
