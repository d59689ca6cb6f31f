from tredici_dev.databases import describe_connection_error


def test_connection_error_without_a_message_is_described_by_its_type():
    assert "(TimeoutError)" in describe_connection_error(TimeoutError())
