import { paths } from "@charcha/contract";
import { useQuery } from "@tanstack/react-query";
import { previewOf } from "@shared/libs/navigation";
import { newsKeys } from "./newsKeys";
import { fetchArticle } from "./newsRequests";

export const useArticleQuery = (id) =>
  useQuery({
    queryKey: newsKeys.article(id),
    queryFn: ({ signal }) => fetchArticle(id, signal),
    placeholderData: previewOf(paths.article(id)),
  });
