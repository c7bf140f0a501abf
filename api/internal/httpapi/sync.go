package httpapi

import (
	"cmp"
	"net/http"
	"net/url"
	"strconv"

	"pilcrow/api/internal/apperror"
	"pilcrow/api/internal/auth"
	"pilcrow/api/internal/datasync"
)

const (
	defaultPullLimit = "500"
	maxPullLimit     = 1000
)

func (a *API) pullChanges(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	request, err := parsePullRequest(r.URL.Query())
	if err != nil {
		return err
	}
	page, err := a.Sync.PullChanges(r.Context(), session, request)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, page)
}

func parsePullRequest(query url.Values) (datasync.PullRequest, error) {
	since, err := strconv.ParseInt(cmp.Or(query.Get("since"), "0"), 10, 64)
	if err != nil || since < 0 {
		return datasync.PullRequest{}, apperror.New(apperror.InvalidRequest, "since must be a non-negative integer")
	}
	limit, err := strconv.Atoi(cmp.Or(query.Get("limit"), defaultPullLimit))
	if err != nil || limit < 1 || limit > maxPullLimit {
		return datasync.PullRequest{}, apperror.New(apperror.InvalidRequest, "limit must be from 1 to %d", maxPullLimit)
	}
	collection := query.Get("collection")
	if collection != "" && collection != "bookmarks" && collection != "history" {
		return datasync.PullRequest{}, apperror.New(apperror.InvalidRequest, "collection must be bookmarks or history")
	}
	return datasync.PullRequest{
		Since:            since,
		Limit:            limit,
		IncludeBookmarks: collection != "history",
		IncludeHistory:   collection != "bookmarks",
	}, nil
}

func (a *API) pushChanges(w http.ResponseWriter, r *http.Request, session auth.Session) error {
	var request datasync.PushRequest
	if err := readJSON(w, r, maxPushBodyBytes, &request); err != nil {
		return err
	}
	response, err := a.Sync.PushChanges(r.Context(), session, request)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, response)
}
