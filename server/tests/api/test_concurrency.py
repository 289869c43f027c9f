from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.api import build_write, create_object, pull_page, push_relation, push_write, update_object


def run_concurrently(count, action):
    barrier = Barrier(count)

    def run_action(index):
        barrier.wait()
        return action(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_action, range(count)))


def test_sixteen_updates_from_one_base_version_give_one_200(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)

    responses = run_concurrently(16, lambda _: update_object(operator_client, hydrants, object_id, 1))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 15


def test_sixteen_creations_of_one_id_give_one_200(operator_client, hydrants):
    object_id = build_write(hydrants)["localId"]

    responses = run_concurrently(16, lambda _: update_object(operator_client, hydrants, object_id, None))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 15


def test_sixteen_copies_of_one_operation_all_get_the_same_response(operator_client, hydrants):
    body = build_write(hydrants)

    responses = run_concurrently(16, lambda _: push_write(operator_client, body))

    assert {(response.status_code, response.json()["serverVersion"]) for response in responses} == {(200, 1)}


def test_more_requests_than_worker_threads_all_complete(operator_client, hydrants):
    responses = run_concurrently(100, lambda _: push_write(operator_client, build_write(hydrants)))

    assert {response.status_code for response in responses} == {200}


def test_reader_that_pages_during_concurrent_writes_misses_no_change(operator_client, hydrants):
    def write_changes(_):
        object_ids = [create_object(operator_client, hydrants) for _ in range(10)]
        for object_id in object_ids[1:]:
            update_object(operator_client, hydrants, object_id, 1).raise_for_status()
            push_relation(operator_client, object_ids[0], object_id).raise_for_status()

    received = {}
    page = {"nextCursor": "0", "hasMore": True}
    with ThreadPoolExecutor(1) as executor:
        writers = executor.submit(run_concurrently, 6, write_changes)
        is_finished = False
        while not is_finished or page["hasMore"]:
            is_finished = writers.done()
            page = pull_page(operator_client, cursor=page["nextCursor"], limit=7)
            received |= {change["serverId"]: change for change in page["objects"] + page["relations"]}
        writers.result()

    final_page = pull_page(operator_client)
    assert len(received) == 6 * (10 + 9)
    assert received == {change["serverId"]: change for change in final_page["objects"] + final_page["relations"]}
